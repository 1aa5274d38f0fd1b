<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<w:ftr {% include "docx/namespaces.xml" %}>
  <w:p>
    <w:pPr>
      <w:shd w:val="clear" w:color="auto" w:fill="{{ report.template.primary_color.to_hex() }}" w:themeFill="accent1"/>
      <w:spacing w:line="300" w:lineRule="exact"/>
      <w:ind w:left="-{{ SIDE_MARGIN.to_twips() }}" w:right="-{{ SIDE_MARGIN.to_twips() }}"/>
    </w:pPr>
  </w:p>
</w:ftr>
