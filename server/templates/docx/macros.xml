{%- import "ooxml/drawing.xml" as drawing -%}

{% macro write_runs(runs, style_id = "") -%}
{% for run in runs -%}
<w:r>
  <w:rPr>
    {%- if !style_id.is_empty() %}<w:rStyle w:val="{{ style_id }}"/>{% endif -%}
    {%- if run.is_right_to_left %}<w:rtl/>{% endif -%}
  </w:rPr>
  <w:t xml:space="preserve">{{ run.text }}</w:t>
</w:r>
{%- endfor %}
{%- endmacro %}

{% macro write_paragraphs(style_id, text, keeps_with_next = false) -%}
{% for paragraph in self::split_paragraphs(text) -%}
<w:p>
  <w:pPr>
    <w:pStyle w:val="{{ style_id }}"/>
    {%- if keeps_with_next %}<w:keepNext/>{% endif -%}
    {%- if paragraph.is_right_to_left %}<w:bidi/>{% endif %}
  </w:pPr>
  {{ write_runs(paragraph.runs) }}
</w:p>
{%- endfor %}
{%- endmacro %}

{% macro write_table_properties(style_id, column_widths) -%}
<w:tblPr>
  <w:tblStyle w:val="{{ style_id }}"/>
  <w:tblW w:w="{{ column_widths.iter().sum::<f64>().to_twips() }}" w:type="dxa"/>
  <w:tblLayout w:type="fixed"/>
</w:tblPr>
<w:tblGrid>
  {%- for width in column_widths.iter() %}<w:gridCol w:w="{{ width.to_twips() }}"/>{% endfor -%}
</w:tblGrid>
{%- endmacro %}

{% macro write_cell_properties(width, alignment = "top") -%}
<w:tcPr><w:tcW w:w="{{ width.to_twips() }}" w:type="dxa"/><w:vAlign w:val="{{ alignment }}"/></w:tcPr>
{%- endmacro %}

{% macro write_picture(style_id, picture, drawing_id, keeps_with_next = false) -%}
<w:p>
  <w:pPr><w:pStyle w:val="{{ style_id }}"/>{% if keeps_with_next %}<w:keepNext/>{% endif %}</w:pPr>
  <w:r>
    <w:drawing>
      <wp:inline distT="0" distB="0" distL="0" distR="0">
        <wp:extent cx="{{ picture.frame.width.to_emu() }}" cy="{{ picture.frame.height.to_emu() }}"/>
        <wp:docPr id="{{ drawing_id }}" name="Picture {{ drawing_id }}" descr="{{ picture.alt_text }}"/>
        <wp:cNvGraphicFramePr><a:graphicFrameLocks noChangeAspect="1"/></wp:cNvGraphicFramePr>
        <a:graphic>
          <a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/picture">
            <pic:pic>
              <pic:nvPicPr><pic:cNvPr id="{{ drawing_id }}" name="Picture {{ drawing_id }}"/><pic:cNvPicPr/></pic:nvPicPr>
              <pic:blipFill>{{ drawing::write_picture_fill(picture) }}</pic:blipFill>
              <pic:spPr>{{ drawing::write_transform(picture.frame) }}<a:prstGeom prst="rect"/></pic:spPr>
            </pic:pic>
          </a:graphicData>
        </a:graphic>
      </wp:inline>
    </w:drawing>
  </w:r>
</w:p>
{%- endmacro %}
