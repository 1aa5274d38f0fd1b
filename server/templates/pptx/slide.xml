<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
{%- import "ooxml/drawing.xml" as drawing %}
{%- import "pptx/macros.xml" as deck %}
<p:sld {% include "pptx/namespaces.xml" %}>
  <p:cSld>
    <p:spTree>
      {{ deck::write_root_group() }}
      {%- for (placeholder, texts) in slide.placeholders %}
      {{ deck::fill_placeholder(placeholder, texts) }}
      {%- endfor %}
      {%- for shape in slide.shapes %}
      {{ deck::write_shape(shape) }}
      {%- endfor %}
      {%- for picture in slide.pictures %}
      {{ deck::write_picture(picture) }}
      {%- endfor %}
      {%- if let Some((frame, shapes)) = slide.plot %}
      {%- let name = report.labels.get_text("locations") %}
      <p:grpSp>
        <p:nvGrpSpPr><p:cNvPr id="{{ ids.allocate_id() }}" name="{{ name }}" descr="{{ name }}"/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr>
        <p:grpSpPr>{{ drawing::write_group_transform(frame) }}</p:grpSpPr>
        {%- for shape in shapes %}
        {{ deck::write_shape(shape) }}
        {%- endfor %}
      </p:grpSp>
      {%- endif %}
      {%- if !slide.layout.is_cover() %}
      {%- if let Some(texts) = footer %}
      {{ deck::fill_placeholder(Placeholder::FOOTER, texts) }}
      {%- endif %}
      <p:sp>
        {{ deck::write_placeholder_link(Placeholder::SLIDE_NUMBER) }}
        <p:spPr/>
        <p:txBody><a:bodyPr/><a:p>{{ deck::write_slide_number_field(slide_number) }}</a:p></p:txBody>
      </p:sp>
      {%- endif %}
    </p:spTree>
  </p:cSld>
  <p:clrMapOvr><a:masterClrMapping/></p:clrMapOvr>
</p:sld>
