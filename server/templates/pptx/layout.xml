<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
{%- import "pptx/macros.xml" as deck %}
<p:sldLayout {% include "pptx/namespaces.xml" %} preserve="1"
    {%- if layout.is_cover() %} type="title" showMasterSp="0"{% endif %}>
  <p:cSld name="{{ layout.get_name() }}">
    <p:spTree>
      {{ deck::write_root_group() }}
      {%- for placeholder in layout.list_placeholders() %}
      {{ deck::define_placeholder(placeholder) }}
      {%- endfor %}
      {%- if let Some(logo) = logo %}
      {{ deck::write_picture(logo) }}
      {%- endif %}
      {%- if let Some(shape) = organization_name %}
      {{ deck::write_shape(shape) }}
      {%- endif %}
      {%- if layout.is_cover() %}
      {{ deck::write_rule(COVER_RULE_FRAME) }}
      {{ deck::write_rule(COVER_BAND_FRAME) }}
      {%- endif %}
    </p:spTree>
  </p:cSld>
  <p:clrMapOvr><a:masterClrMapping/></p:clrMapOvr>
</p:sldLayout>
