<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<a:theme xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main" name="Report">
  <a:themeElements>
    <a:clrScheme name="Report">
      {%- for (slot, color) in colors %}
      <a:{{ slot }}><a:srgbClr val="{{ color.to_hex() }}"/></a:{{ slot }}>
      {%- endfor %}
    </a:clrScheme>
    <a:fontScheme name="Report">
      {%- for role in ["majorFont", "minorFont"] %}
      <a:{{ role }}>
        <a:latin typeface="{{ FONT_FAMILY }}"/>
        <a:ea typeface=""/>
        <a:cs typeface="{{ FONT_FAMILY }}"/>
      </a:{{ role }}>
      {%- endfor %}
    </a:fontScheme>
    {#- The schema requires three of each style. #}
    <a:fmtScheme name="Report">
      <a:fillStyleLst>
        {%- for _ in 0..3 %}
        <a:solidFill><a:schemeClr val="phClr"/></a:solidFill>
        {%- endfor %}
      </a:fillStyleLst>
      <a:lnStyleLst>
        {%- for width in [6350, 12700, 19050] %}
        <a:ln w="{{ width }}"><a:solidFill><a:schemeClr val="phClr"/></a:solidFill></a:ln>
        {%- endfor %}
      </a:lnStyleLst>
      <a:effectStyleLst>
        {%- for _ in 0..3 %}
        <a:effectStyle><a:effectLst/></a:effectStyle>
        {%- endfor %}
      </a:effectStyleLst>
      <a:bgFillStyleLst>
        {%- for _ in 0..3 %}
        <a:solidFill><a:schemeClr val="phClr"/></a:solidFill>
        {%- endfor %}
      </a:bgFillStyleLst>
    </a:fmtScheme>
  </a:themeElements>
</a:theme>
