<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
{%- import "pptx/macros.xml" as deck %}
<p:sldMaster {% include "pptx/namespaces.xml" %}>
  <p:cSld>
    <p:bg><p:bgRef idx="1001"><a:schemeClr val="bg1"/></p:bgRef></p:bg>
    <p:spTree>
      {{ deck::write_root_group() }}
      {%- for placeholder in Layout::Text.list_placeholders() %}
      {{ deck::define_placeholder(placeholder) }}
      {%- endfor %}
      {%- if let Some(logo) = logo %}
      {{ deck::write_picture(logo) }}
      {%- endif %}
      {%- for shape in shapes %}
      {{ deck::write_shape(shape) }}
      {%- endfor %}
      {{ deck::write_rule(HEADER_RULE_FRAME) }}
    </p:spTree>
  </p:cSld>
  <p:clrMap bg1="lt1" tx1="dk1" bg2="lt2" tx2="dk2" accent1="accent1" accent2="accent2" accent3="accent3"
      accent4="accent4" accent5="accent5" accent6="accent6" hlink="hlink" folHlink="folHlink"/>
  <p:sldLayoutIdLst>
    {#- Layout ids follow the master's id, which the schema requires to be at least 2^31. #}
    {%- for layout in Layout::ALL %}
    <p:sldLayoutId id="{{ 2147483648 + layout.get_number() }}" r:id="layout{{ layout.get_number() }}"/>
    {%- endfor %}
  </p:sldLayoutIdLst>
  <p:hf hdr="0" dt="0"/>
  <p:txStyles>
    <p:titleStyle>{{ deck::write_text_style(Placeholder::TITLE) }}</p:titleStyle>
    <p:bodyStyle>{{ deck::write_text_style(Placeholder::TEXT) }}</p:bodyStyle>
    <p:otherStyle>{{ deck::write_text_style(Placeholder::TEXT) }}</p:otherStyle>
  </p:txStyles>
</p:sldMaster>
