{%- if let Some(logo) = cover_logo %}
{{ word::write_picture("CoverLogo", logo, self.allocate_drawing_id()) }}
{%- else %}
{{ word::write_paragraphs("CoverLogo", report.cover.organization_name) }}
{%- endif %}
{%- if let Some(photo) = cover_photo %}
{{ word::write_picture("Picture", photo, self.allocate_drawing_id()) }}
{%- else %}
<w:p><w:pPr><w:pStyle w:val="Spacer"/><w:spacing w:after="2000"/></w:pPr></w:p>
{%- endif %}
{{ word::write_paragraphs("Subtitle", report.cover.project_name) }}
{{ word::write_paragraphs("Title", report.cover.event_title) }}
<w:p><w:pPr><w:pStyle w:val="CoverRule"/><w:ind w:right="{{ page.content_width.to_twips() - 1100 }}"/></w:pPr></w:p>
{%- let column_widths = page.split_equally(2) %}
<w:tbl>
  {{ word::write_table_properties("Layout", column_widths) }}
  {%- for row in cover_facts.chunks(2) %}
  <w:tr>
    {%- for fact in row %}
    <w:tc>
      {{ word::write_cell_properties(column_widths[0]) }}
      {{ word::write_paragraphs("Label", fact.label) }}
      {{ word::write_paragraphs("CoverValue", fact.value) }}
    </w:tc>
    {%- endfor %}
  </w:tr>
  {%- endfor %}
</w:tbl>
{#- The cover is a section of its own, without a header. #}
<w:p>
  <w:pPr>
    <w:pStyle w:val="Spacer"/>
    <w:sectPr>
      <w:footerReference w:type="default" r:id="coverFooter"/>
      <w:pgSz w:w="{{ page.width.to_twips() }}" w:h="{{ page.height.to_twips() }}"/>
      <w:pgMar w:top="880" w:right="{{ SIDE_MARGIN.to_twips() }}" w:bottom="720" w:left="{{ SIDE_MARGIN.to_twips() }}" w:header="0" w:footer="0" w:gutter="0"/>
    </w:sectPr>
  </w:pPr>
</w:p>
