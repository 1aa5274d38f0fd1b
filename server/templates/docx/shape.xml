<wps:wsp>
  {%- let drawing_id = self.allocate_drawing_id() %}
  <wps:cNvPr id="{{ drawing_id }}" name="Shape {{ drawing_id }}"/>
  <wps:cNvSpPr/>
  <wps:spPr>{{ drawing::write_shape_properties(shape) }}</wps:spPr>
  {%- if !shape.texts.is_empty() %}
  <wps:txbx>
    <w:txbxContent>
      {%- for text in shape.texts %}
      <w:p>
        {%- if shape.alignment == Alignment::Center %}<w:pPr><w:jc w:val="center"/></w:pPr>{% endif %}
        <w:r>
          <w:rPr>
            {%- if text.font.is_bold %}<w:b/>{% endif %}
            {%- if let Some(color) = text.color %}<w:color w:val="{{ color.to_hex() }}"/>{% endif %}
            <w:sz w:val="{{ (text.font.size * 2.0).floor() }}"/>
          </w:rPr>
          <w:t>{{ text.content }}</w:t>
        </w:r>
      </w:p>
      {%- endfor %}
    </w:txbxContent>
  </wps:txbx>
  {%- endif %}
  <wps:bodyPr {{ drawing::write_text_box_attributes(shape) }}><a:noAutofit/></wps:bodyPr>
</wps:wsp>
