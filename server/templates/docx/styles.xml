<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
{#- Font sizes are in half points, border widths in eighths of a point, and spacing in twips. #}

{%- macro write_font(size, color, is_bold = false) -%}
<w:rPr>
  {%- if is_bold %}<w:b/><w:bCs/>{% endif -%}
  <w:color w:val="{{ color.to_hex() }}"/><w:sz w:val="{{ size }}"/><w:szCs w:val="{{ size }}"/>
</w:rPr>
{%- endmacro %}

{%- macro define_paragraph_style(id, name) -%}
<w:style w:type="paragraph" w:styleId="{{ id }}">
  <w:name w:val="{{ name }}"/><w:basedOn w:val="Normal"/><w:qFormat/>
  {{- caller() -}}
</w:style>
{%- endmacro %}

{%- macro define_rule_style(id, name, color, width, space_after) -%}
<w:style w:type="paragraph" w:styleId="{{ id }}">
  <w:name w:val="{{ name }}"/><w:basedOn w:val="Spacer"/>
  <w:pPr>
    <w:pBdr><w:bottom w:val="single" w:sz="{{ width }}" w:space="0" w:color="{{ color.to_hex() }}"/></w:pBdr>
    <w:spacing w:after="{{ space_after }}"/>
  </w:pPr>
</w:style>
{%- endmacro %}

{%- macro define_tag_style(id, size, text_color, fill_color) -%}
<w:style w:type="character" w:styleId="{{ id }}">
  <w:name w:val="{{ id }}"/>
  <w:rPr>
    {#- Bold toggles, so it is set only where the paragraph is not bold already. #}
    {%- if id != "RecordNumber" %}<w:b/><w:bCs/>{% endif %}
    <w:color w:val="{{ text_color.to_hex() }}"/><w:sz w:val="{{ size }}"/><w:szCs w:val="{{ size }}"/>
    <w:bdr w:val="single" w:sz="18" w:space="0" w:color="{{ fill_color.to_hex() }}"/>
    <w:shd w:val="clear" w:color="auto" w:fill="{{ fill_color.to_hex() }}"/>
  </w:rPr>
</w:style>
{%- endmacro %}

{%- macro write_cell_margins(vertical, horizontal) -%}
<w:tblCellMar>
  <w:top w:w="{{ vertical }}" w:type="dxa"/><w:left w:w="{{ horizontal }}" w:type="dxa"/>
  <w:bottom w:w="{{ vertical }}" w:type="dxa"/><w:right w:w="{{ horizontal }}" w:type="dxa"/>
</w:tblCellMar>
{%- endmacro %}

{%- let primary_color = report.template.primary_color.clone() %}
{%- let heading_color = primary_color.darken_for_text() %}
<w:styles xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">
  <w:docDefaults>
    <w:rPrDefault>
      <w:rPr>
        <w:rFonts w:ascii="{{ FONT_FAMILY }}" w:hAnsi="{{ FONT_FAMILY }}" w:cs="{{ FONT_FAMILY }}"/>
        <w:color w:val="{{ Color::TEXT.to_hex() }}"/>
        <w:sz w:val="20"/><w:szCs w:val="20"/>
        <w:lang w:val="{{ report.labels.get_language_tag() }}"/>
      </w:rPr>
    </w:rPrDefault>
    <w:pPrDefault><w:pPr><w:widowControl/><w:spacing w:after="0" w:line="240" w:lineRule="auto"/></w:pPr></w:pPrDefault>
  </w:docDefaults>
  <w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>

  {% call define_paragraph_style("CoverLogo", "Cover Logo") %}
    <w:pPr><w:spacing w:after="440"/></w:pPr>{{ write_font(28, heading_color, true) }}
  {% endcall %}
  {% call define_paragraph_style("Subtitle", "Subtitle") %}
    <w:pPr><w:spacing w:before="600" w:after="80"/></w:pPr>{{ write_font(26, heading_color, true) }}
  {% endcall %}
  {% call define_paragraph_style("Title", "Title") %}
    <w:pPr><w:spacing w:after="160"/></w:pPr>{{ write_font(60, Color::TEXT, true) }}
  {% endcall %}
  {% call define_paragraph_style("CoverValue", "Cover Value") %}
    <w:pPr><w:spacing w:after="260"/><w:ind w:right="160"/></w:pPr>{{ write_font(22, Color::TEXT, true) }}
  {% endcall %}
  {% call define_paragraph_style("Heading1", "heading 1") %}
    <w:pPr><w:keepNext/><w:keepLines/><w:spacing w:before="320" w:after="160"/><w:outlineLvl w:val="0"/></w:pPr>
    {{ write_font(30, heading_color, true) }}
  {% endcall %}
  {% call define_paragraph_style("Heading2", "heading 2") %}
    <w:pPr><w:keepNext/><w:keepLines/><w:spacing w:before="220" w:after="100"/><w:outlineLvl w:val="1"/></w:pPr>
    {{ write_font(26, Color::TEXT, true) }}
  {% endcall %}
  {% call define_paragraph_style("BodyText", "Body Text") %}
    <w:pPr><w:spacing w:after="120" w:line="271" w:lineRule="auto"/></w:pPr>
  {% endcall %}
  {% call define_paragraph_style("Tags", "Tags") %}
    <w:pPr><w:keepNext/><w:spacing w:after="120"/></w:pPr>
  {% endcall %}
  {% call define_paragraph_style("Assignment", "Assignment") %}
    <w:pPr><w:keepNext/><w:spacing w:after="120"/></w:pPr>{{ write_font(18, Color::SECONDARY_TEXT) }}
  {% endcall %}
  {% call define_paragraph_style("Note", "Note") %}
    <w:pPr><w:spacing w:after="160"/></w:pPr>
  {% endcall %}
  {% call define_paragraph_style("Hash", "Hash") %}
    <w:pPr><w:tabs><w:tab w:val="left" w:pos="2160"/></w:tabs><w:spacing w:after="20"/></w:pPr>{{ write_font(16, Color::TEXT) }}
  {% endcall %}
  {% call define_paragraph_style("Picture", "Picture") %}{% endcall %}
  {% call define_paragraph_style("Caption", "caption") %}
    <w:pPr><w:spacing w:before="80" w:after="60"/><w:ind w:right="160"/></w:pPr>{{ write_font(16, Color::SECONDARY_TEXT) }}
  {% endcall %}
  {% call define_paragraph_style("Label", "Label") %}
    <w:pPr><w:keepNext/><w:spacing w:after="40"/></w:pPr>{{ write_font(16, Color::SECONDARY_TEXT) }}
  {% endcall %}
  {% call define_paragraph_style("Value", "Value") %}
    <w:pPr><w:keepNext/><w:ind w:right="160"/></w:pPr>
  {% endcall %}
  {% call define_paragraph_style("TableText", "Table Text") %}{{ write_font(19, Color::TEXT) }}{% endcall %}
  {% call define_paragraph_style("Count", "Count") %}{{ write_font(44, Color::TEXT, true) }}{% endcall %}
  {% call define_paragraph_style("HeaderLogo", "Header Logo") %}{{ write_font(20, heading_color, true) }}{% endcall %}
  {% call define_paragraph_style("Header", "header") %}
    <w:pPr><w:jc w:val="right"/></w:pPr>{{ write_font(16, Color::SECONDARY_TEXT) }}
  {% endcall %}
  {% call define_paragraph_style("Footer", "footer") %}{{ write_font(16, Color::SECONDARY_TEXT) }}{% endcall %}
  {% call define_paragraph_style("Spacer", "Spacer") %}
    <w:pPr><w:spacing w:line="120" w:lineRule="exact"/></w:pPr>{{ write_font(8, Color::TEXT) }}
  {% endcall %}
  {{ define_rule_style("CoverRule", "Cover Rule", primary_color, 30, 520) }}
  {{ define_rule_style("HeaderRule", "Header Rule", primary_color, 8, 120) }}
  {{ define_rule_style("EntryRule", "Entry Rule", Color::DIVIDER, 6, 0) }}

  <w:style w:type="character" w:styleId="Strong"><w:name w:val="Strong"/><w:rPr><w:b/><w:bCs/></w:rPr></w:style>
  <w:style w:type="character" w:styleId="Hyperlink"><w:name w:val="Hyperlink"/>{{ write_font(16, heading_color, true) }}</w:style>
  {{ define_tag_style("RecordNumber", 22, primary_color.get_contrasting_text_color(), primary_color) }}
  {%- for (style_id, colors) in self.list_tag_styles() %}
  {{ define_tag_style(style_id, 16, colors.text, colors.tint) }}
  {%- endfor %}

  <w:style w:type="table" w:styleId="Layout">
    <w:name w:val="Layout"/>
    <w:tblPr>{{ write_cell_margins(0, 0) }}</w:tblPr>
  </w:style>
  <w:style w:type="table" w:styleId="Counts">
    <w:name w:val="Counts"/>
    <w:tblPr>
      <w:tblBorders><w:insideV w:val="single" w:sz="48" w:space="0" w:color="{{ Color::WHITE.to_hex() }}"/></w:tblBorders>
      {{ write_cell_margins(200, 240) }}
    </w:tblPr>
  </w:style>
  <w:style w:type="table" w:styleId="Register">
    <w:name w:val="Register"/>
    <w:tblPr>
      <w:tblBorders>
        <w:bottom w:val="single" w:sz="6" w:space="0" w:color="{{ Color::DIVIDER.to_hex() }}"/>
        <w:insideH w:val="single" w:sz="6" w:space="0" w:color="{{ Color::DIVIDER.to_hex() }}"/>
      </w:tblBorders>
      {{ write_cell_margins(90, 100) }}
    </w:tblPr>
  </w:style>
</w:styles>
