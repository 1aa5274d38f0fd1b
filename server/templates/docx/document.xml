<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
{%- import "ooxml/drawing.xml" as drawing %}
{%- import "docx/macros.xml" as word %}
<w:document {% include "docx/namespaces.xml" %}>
  <w:body>
    {% include "docx/cover.xml" %}
    {% include "docx/summary.xml" %}
    {% include "docx/register.xml" %}
    <w:p>
      <w:pPr><w:pStyle w:val="Heading1"/><w:spacing w:before="480" w:after="0"/></w:pPr>
      <w:r><w:t>{{ report.labels.get_text("records") }}</w:t></w:r>
    </w:p>
    {%- for entry in report.entries %}
    {% include "docx/entry.xml" %}
    {%- endfor %}
    {% include "docx/verification.xml" %}
    <w:sectPr>
      <w:headerReference w:type="default" r:id="header"/>
      <w:footerReference w:type="default" r:id="footer"/>
      <w:pgSz w:w="{{ page.width.to_twips() }}" w:h="{{ page.height.to_twips() }}"/>
      <w:pgMar w:top="1440" w:right="{{ SIDE_MARGIN.to_twips() }}" w:bottom="1080" w:left="{{ SIDE_MARGIN.to_twips() }}" w:header="560" w:footer="480" w:gutter="0"/>
    </w:sectPr>
  </w:body>
</w:document>
