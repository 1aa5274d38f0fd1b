{%- let layout = self.lay_out_entry(entry) %}
{%- let title = report.format_entry_title(entry) %}
{%- let heading = self::split_runs(title) %}
<w:p>
  <w:pPr><w:pStyle w:val="Heading2"/>{% if heading.is_right_to_left %}<w:bidi/>{% endif %}</w:pPr>
  <w:bookmarkStart w:id="{{ loop.index0 }}" w:name="record_{{ loop.index0 }}"/>
  {%- if let Some(tag) = layout.number %}
  {{ word::write_runs(self::split_runs(tag.text).runs, tag.style_id) }}
  <w:r><w:t xml:space="preserve">  </w:t></w:r>
  {%- endif %}
  {{ word::write_runs(heading.runs) }}
  <w:bookmarkEnd w:id="{{ loop.index0 }}"/>
</w:p>
{%- for block in layout.blocks.iter() %}
{%- match block %}
{%- when Block::Tags(tags) %}
  <w:p>
    <w:pPr><w:pStyle w:val="Tags"/></w:pPr>
    {%- for tag in tags %}
    {{ word::write_runs(self::split_runs(tag.text).runs, tag.style_id) }}
    <w:r><w:t xml:space="preserve">  </w:t></w:r>
    {%- endfor %}
  </w:p>
{%- when Block::Assignment(text) %}
  {{ word::write_paragraphs("Assignment", text) }}
{%- when Block::Description(description) %}
  {{ word::write_paragraphs("BodyText", description, layout.is_kept_together) }}
{%- when Block::Photos(row) %}
  <w:tbl>
    {{ word::write_table_properties("Layout", row.column_widths) }}
    <w:tr>
      <w:trPr><w:cantSplit/></w:trPr>
      {%- for (picture, caption) in row.photos %}
      <w:tc>
        {{ word::write_cell_properties(row.column_widths[loop.index0]) }}
        {{ word::write_picture("Picture", picture, self.allocate_drawing_id(), layout.is_kept_together) }}
        {{ word::write_paragraphs("Caption", caption, layout.is_kept_together) }}
      </w:tc>
      {%- endfor %}
    </w:tr>
  </w:tbl>
  {#- Word joins two tables unless a paragraph separates them. #}
  {{ word::write_paragraphs("Spacer", "", layout.is_kept_together) }}
{%- when Block::Facts(facts) %}
  {%- let column_widths = page.split_equally(facts.len()) %}
  <w:tbl>
    {{ word::write_table_properties("Layout", column_widths) }}
    <w:tr>
      <w:trPr><w:cantSplit/></w:trPr>
      {%- for fact in facts %}
      <w:tc>
        {{ word::write_cell_properties(column_widths[0]) }}
        {{ word::write_paragraphs("Label", fact.label) }}
        {{ word::write_paragraphs("Value", fact.value) }}
      </w:tc>
      {%- endfor %}
    </w:tr>
  </w:tbl>
  {{ word::write_paragraphs("Spacer", "", true) }}
{%- endmatch %}
{%- endfor %}
<w:p><w:pPr><w:pStyle w:val="EntryRule"/></w:pPr></w:p>
