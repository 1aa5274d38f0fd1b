{#- DrawingML fragments that are the same in Word and PowerPoint. -#}

{% macro write_transform(frame) -%}
<a:xfrm>
  <a:off x="{{ frame.x.to_emu() }}" y="{{ frame.y.to_emu() }}"/>
  <a:ext cx="{{ frame.width.to_emu() }}" cy="{{ frame.height.to_emu() }}"/>
</a:xfrm>
{%- endmacro %}

{#- The shapes of the group keep the coordinates of its parent. -#}
{% macro write_group_transform(frame) -%}
<a:xfrm>
  <a:off x="{{ frame.x.to_emu() }}" y="{{ frame.y.to_emu() }}"/>
  <a:ext cx="{{ frame.width.to_emu() }}" cy="{{ frame.height.to_emu() }}"/>
  <a:chOff x="{{ frame.x.to_emu() }}" y="{{ frame.y.to_emu() }}"/>
  <a:chExt cx="{{ frame.width.to_emu() }}" cy="{{ frame.height.to_emu() }}"/>
</a:xfrm>
{%- endmacro %}

{% macro write_fill(color) -%}
<a:solidFill><a:srgbClr val="{{ color.to_hex() }}"/></a:solidFill>
{%- endmacro %}

{% macro write_picture_fill(picture) -%}
<a:blip r:embed="{{ picture.media.get_relationship_id() }}"/>
<a:stretch><a:fillRect/></a:stretch>
{%- endmacro %}

{% macro write_text_box_attributes(shape) -%}
{% for side in ["l", "t", "r", "b"] %}{{ side }}Ins="{{ shape.padding.to_emu() }}" {% endfor -%}
wrap="{{ shape.alignment.get_wrap_mode() }}" anchor="{{ shape.alignment.get_anchor() }}"
{%- endmacro %}

{% macro write_shape_properties(shape) -%}
{{ write_transform(shape.frame) }}
{%- match shape.geometry %}
  {%- when Geometry::Rectangle %}
  <a:prstGeom prst="rect"/>
  {%- when Geometry::Ellipse %}
  <a:prstGeom prst="ellipse"/>
  {%- when Geometry::RoundedRectangle %}
  <a:prstGeom prst="roundRect">
    <a:avLst><a:gd name="adj" fmla="val {{ shape.compute_corner_adjustment() }}"/></a:avLst>
  </a:prstGeom>
  {%- when Geometry::Lines(lines) %}
  <a:custGeom>
    <a:pathLst>
      <a:path w="{{ shape.frame.width.to_emu() }}" h="{{ shape.frame.height.to_emu() }}" fill="none">
        {%- for line in lines %}
        <a:moveTo><a:pt x="{{ line[0].x.to_emu() }}" y="{{ line[0].y.to_emu() }}"/></a:moveTo>
        <a:lnTo><a:pt x="{{ line[1].x.to_emu() }}" y="{{ line[1].y.to_emu() }}"/></a:lnTo>
        {%- endfor %}
      </a:path>
    </a:pathLst>
  </a:custGeom>
  {%- when Geometry::Dots { centers, radius } %}
  <a:custGeom>
    <a:pathLst>
      {%- for center in centers %}
      <a:path w="{{ shape.frame.width.to_emu() }}" h="{{ shape.frame.height.to_emu() }}">
        <a:moveTo><a:pt x="{{ center.x.to_emu() + radius.to_emu() }}" y="{{ center.y.to_emu() }}"/></a:moveTo>
        {#- Angles are in 1/60,000 of a degree. #}
        <a:arcTo wR="{{ radius.to_emu() }}" hR="{{ radius.to_emu() }}" stAng="0" swAng="21600000"/>
        <a:close/>
      </a:path>
      {%- endfor %}
    </a:pathLst>
  </a:custGeom>
{%- endmatch %}
{% if let Some(color) = shape.fill %}{{ write_fill(color) }}{% else %}<a:noFill/>{% endif %}
{%- if let Some(outline) = shape.outline %}
<a:ln w="{{ outline.width.to_emu() }}">{{ write_fill(outline.color) }}</a:ln>
{%- else %}
<a:ln><a:noFill/></a:ln>
{%- endif %}
{%- endmacro %}
