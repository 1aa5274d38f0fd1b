{#- The importing template has the fields `report` and `ids`. Sizes are in 1/100 of a point. -#}
{%- import "ooxml/drawing.xml" as drawing -%}

{% macro write_root_group() -%}
<p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr>
<p:grpSpPr/>
{%- endmacro %}

{#- Line spacing is exact, so that a substituted font cannot push text out of its box. Every
    paragraph states its direction, because LibreOffice otherwise continues the previous one's. -#}
{% macro write_texts(texts, inherited_size, alignment) -%}
{% for text in texts.iter() -%}
{% for paragraph in self::split_paragraphs(text.content) -%}
<a:p>
  <a:pPr
    {%- if let Some(alignment) = alignment %} algn="{{ alignment }}"
    {%- else if paragraph.is_right_to_left %} algn="r"
    {%- endif %} rtl="{{ paragraph.is_right_to_left as u8 }}">
    <a:lnSpc><a:spcPts val="{{ text.font.get_line_height().to_centipoints() }}"/></a:lnSpc>
    {%- if loop.first %}<a:spcBef><a:spcPts val="{{ text.space_before.to_centipoints() }}"/></a:spcBef>{% endif %}
  </a:pPr>
  {%- for run in paragraph.runs %}
  <a:r>
    <a:rPr lang="{{ report.labels.get_language_tag() }}"
      {%- if text.font.size != inherited_size %} sz="{{ text.font.size.to_centipoints() }}"{% endif %}
      {%- if text.font.is_bold %} b="1"{% endif %}>
      {%- if let Some(color) = text.color %}{{ drawing::write_fill(color) }}{% endif -%}
      {%- if text.is_link %}<a:hlinkClick r:id="link"/>{% endif -%}
    </a:rPr>
    <a:t>{{ run.text }}</a:t>
  </a:r>
  {%- endfor %}
</a:p>
{%- endfor %}
{%- endfor %}
{%- endmacro %}

{% macro write_shape(shape) -%}
<p:sp>
  {%- let id = ids.allocate_id() %}
  <p:nvSpPr><p:cNvPr id="{{ id }}" name="Shape {{ id }}"/><p:cNvSpPr/><p:nvPr/></p:nvSpPr>
  <p:spPr>{{ drawing::write_shape_properties(shape) }}</p:spPr>
  {%- if !shape.texts.is_empty() %}
  <p:txBody>
    <a:bodyPr {{ drawing::write_text_box_attributes(shape) }}><a:noAutofit/></a:bodyPr>
    {{ write_texts(shape.texts, 0.0, shape.alignment.get_horizontal_alignment()) }}
  </p:txBody>
  {%- endif %}
</p:sp>
{%- endmacro %}

{#- A bar in the template's color, which follows the theme if the reader changes it. -#}
{% macro write_rule(frame) -%}
<p:sp>
  <p:nvSpPr><p:cNvPr id="{{ ids.allocate_id() }}" name="Rule"/><p:cNvSpPr/><p:nvPr/></p:nvSpPr>
  <p:spPr>
    {{ drawing::write_transform(frame) }}
    <a:prstGeom prst="rect"/>
    <a:solidFill><a:schemeClr val="accent1"/></a:solidFill>
    <a:ln><a:noFill/></a:ln>
  </p:spPr>
</p:sp>
{%- endmacro %}

{% macro write_picture(picture) -%}
<p:pic>
  {%- let id = ids.allocate_id() %}
  <p:nvPicPr>
    <p:cNvPr id="{{ id }}" name="Picture {{ id }}" descr="{{ picture.alt_text }}"/>
    <p:cNvPicPr><a:picLocks noChangeAspect="1"/></p:cNvPicPr>
    <p:nvPr/>
  </p:nvPicPr>
  <p:blipFill>{{ drawing::write_picture_fill(picture) }}</p:blipFill>
  <p:spPr>{{ drawing::write_transform(picture.frame) }}<a:prstGeom prst="rect"/></p:spPr>
</p:pic>
{%- endmacro %}

{% macro write_placeholder_link(placeholder) -%}
<p:nvSpPr>
  <p:cNvPr id="{{ ids.allocate_id() }}" name="{{ placeholder.kind }}"/>
  <p:cNvSpPr><a:spLocks noGrp="1"/></p:cNvSpPr>
  <p:nvPr><p:ph type="{{ placeholder.kind }}" idx="{{ placeholder.index }}"/></p:nvPr>
</p:nvSpPr>
{%- endmacro %}

{% macro write_text_style(placeholder) -%}
<a:lvl1pPr marL="0" indent="0" algn="{{ placeholder.alignment }}">
  <a:buNone/>
  <a:defRPr sz="{{ placeholder.font.size.to_centipoints() }}" b="{{ placeholder.font.is_bold as u8 }}">
    <a:solidFill><a:schemeClr val="{{ placeholder.theme_color }}"/></a:solidFill>
    <a:latin typeface="+mn-lt"/><a:ea typeface="+mn-ea"/><a:cs typeface="+mn-cs"/>
  </a:defRPr>
</a:lvl1pPr>
{%- endmacro %}

{% macro write_slide_number_field(text) -%}
<a:fld id="{B6F15528-21DE-4FAA-801E-634DDDAF4B2B}" type="slidenum"><a:t>{{ text }}</a:t></a:fld>
{%- endmacro %}

{#- A placeholder of the master or a layout. -#}
{% macro define_placeholder(placeholder) -%}
<p:sp>
  {{ write_placeholder_link(placeholder) }}
  <p:spPr>{{ drawing::write_transform(placeholder.frame) }}<a:prstGeom prst="rect"/></p:spPr>
  <p:txBody>
    <a:bodyPr lIns="0" tIns="0" rIns="0" bIns="0" anchor="{{ placeholder.anchor }}"><a:noAutofit/></a:bodyPr>
    <a:lstStyle>{{ write_text_style(placeholder) }}</a:lstStyle>
    <a:p>
      {%- if placeholder.kind == "sldNum" %}{{ write_slide_number_field("‹#›") }}
      {%- else if placeholder.kind == "ftr" %}
      <a:r><a:t>{{ report.template.footer_text.as_deref().unwrap_or_default() }}</a:t></a:r>
      {%- endif -%}
    </a:p>
  </p:txBody>
</p:sp>
{%- endmacro %}

{#- A slide's text in one of its layout's placeholders. -#}
{% macro fill_placeholder(placeholder, texts) -%}
<p:sp>
  {{ write_placeholder_link(placeholder) }}
  <p:spPr/>
  <p:txBody><a:bodyPr/>{{ write_texts(texts, placeholder.font.size, None::<&str>) }}</p:txBody>
</p:sp>
{%- endmacro %}
