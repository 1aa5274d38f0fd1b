<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
{%- import "docx/macros.xml" as word %}
<w:ftr {% include "docx/namespaces.xml" %}>
  <w:tbl>
    {{ word::write_table_properties("Layout", column_widths) }}
    <w:tr>
      <w:tc>
        {{ word::write_cell_properties(column_widths[0]) }}
        {{ word::write_paragraphs("Footer", report.template.footer_text.as_deref().unwrap_or_default()) }}
      </w:tc>
      <w:tc>
        {{ word::write_cell_properties(column_widths[1]) }}
        <w:p>
          <w:pPr><w:pStyle w:val="Footer"/><w:jc w:val="right"/></w:pPr>
          {%- for segment in page_number.split('|') %}
          {%- if loop.index0 % 2 == 0 %}
          <w:r><w:t xml:space="preserve">{{ segment }}</w:t></w:r>
          {%- else %}
          <w:fldSimple w:instr="{{ segment }}"><w:r><w:t/></w:r></w:fldSimple>
          {%- endif %}
          {%- endfor %}
        </w:p>
      </w:tc>
    </w:tr>
  </w:tbl>
  <w:p><w:pPr><w:pStyle w:val="Spacer"/></w:pPr></w:p>
</w:ftr>
