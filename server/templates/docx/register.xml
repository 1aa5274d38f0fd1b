{{ word::write_paragraphs("Heading1", report.labels.get_text("register")) }}
<w:tbl>
  {{ word::write_table_properties("Register", register_widths) }}
  <w:tr>
    <w:trPr><w:cantSplit/><w:tblHeader/></w:trPr>
    {%- for field in register_fields %}
    <w:tc>
      {{ word::write_cell_properties(register_widths[loop.index0]) }}
      {{ word::write_paragraphs("Label", report.format_register_heading(field.clone())) }}
    </w:tc>
    {%- endfor %}
  </w:tr>
  {%- for entry in report.entries %}
  {%- let entry_index = loop.index0 %}
  <w:tr>
    <w:trPr><w:cantSplit/></w:trPr>
    {%- for field in register_fields %}
    <w:tc>
      {{ word::write_cell_properties(register_widths[loop.index0], "center") }}
      {%- match field %}
      {%- when TemplateField::Photos %}
        {%- if let Some(thumbnail) = self.create_thumbnail(entry) %}
        {{ word::write_picture("Picture", thumbnail, self.allocate_drawing_id()) }}
        {%- else %}
        <w:p/>
        {%- endif %}
      {%- when TemplateField::Title %}
        {%- let title = report.format_entry_title(entry) %}
        {%- let link = self::split_runs(title) %}
        <w:p>
          <w:pPr><w:pStyle w:val="TableText"/>{% if link.is_right_to_left %}<w:bidi/>{% endif %}</w:pPr>
          <w:hyperlink w:anchor="record_{{ entry_index }}">{{ word::write_runs(link.runs, "Strong") }}</w:hyperlink>
        </w:p>
      {%- when TemplateField::Severity %}
        <w:p>
          <w:pPr><w:pStyle w:val="TableText"/></w:pPr>
          {%- if let Some(tag) = self.create_severity_tag(entry) %}{{ word::write_runs(self::split_runs(tag.text).runs, tag.style_id) }}{% endif -%}
        </w:p>
      {%- else %}
        {{ word::write_paragraphs("TableText", report.format_field(entry, field.clone()).unwrap_or_default()) }}
      {%- endmatch %}
    </w:tc>
    {%- endfor %}
  </w:tr>
  {%- endfor %}
</w:tbl>
