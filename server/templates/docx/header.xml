<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
{%- import "ooxml/drawing.xml" as drawing %}
{%- import "docx/macros.xml" as word %}
<w:hdr {% include "docx/namespaces.xml" %}>
  <w:tbl>
    {{ word::write_table_properties("Layout", column_widths) }}
    <w:tr>
      <w:tc>
        {{ word::write_cell_properties(column_widths[0], "center") }}
        {%- if let Some(logo) = logo %}
        {{ word::write_picture("HeaderLogo", logo, HEADER_LOGO_DRAWING_ID) }}
        {%- else %}
        {{ word::write_paragraphs("HeaderLogo", report.cover.organization_name) }}
        {%- endif %}
      </w:tc>
      <w:tc>
        {{ word::write_cell_properties(column_widths[1], "center") }}
        {{ word::write_paragraphs("Header", report.template.header_text.as_deref().unwrap_or_default()) }}
      </w:tc>
    </w:tr>
  </w:tbl>
  <w:p><w:pPr><w:pStyle w:val="HeaderRule"/></w:pPr></w:p>
</w:hdr>
