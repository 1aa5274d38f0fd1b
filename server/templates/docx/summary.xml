{{ word::write_paragraphs("Heading1", report.labels.get_text("summary")) }}
{%- let tiles = report.list_count_tiles() %}
{%- let tile_widths = page.split_equally(tiles.len()) %}
<w:tbl>
  {{ word::write_table_properties("Counts", tile_widths) }}
  <w:tr>
    {%- for tile in tiles.iter() %}
    <w:tc>
      <w:tcPr>
        <w:tcW w:w="{{ tile_widths[0].to_twips() }}" w:type="dxa"/>
        <w:shd w:val="clear" w:color="auto" w:fill="{{ tile.colors.tint.to_hex() }}"/>
      </w:tcPr>
      {%- let color = tile.colors.text.to_hex() %}
      <w:p>
        <w:pPr><w:pStyle w:val="Count"/></w:pPr>
        <w:r><w:rPr><w:color w:val="{{ color }}"/></w:rPr><w:t>{{ tile.count }}</w:t></w:r>
      </w:p>
      <w:p>
        <w:pPr><w:pStyle w:val="TableText"/></w:pPr>
        <w:r><w:rPr><w:color w:val="{{ color }}"/></w:rPr><w:t>{{ tile.label }}</w:t></w:r>
      </w:p>
    </w:tc>
    {%- endfor %}
  </w:tr>
</w:tbl>
{%- if let Some(summary) = report.summary %}
<w:p><w:pPr><w:pStyle w:val="Spacer"/><w:spacing w:after="160"/></w:pPr></w:p>
{{ word::write_paragraphs("BodyText", summary) }}
{%- endif %}

{%- if let Some(shapes) = plot_shapes %}
{%- let heading = report.labels.get_text("locations") %}
{{ word::write_paragraphs("Heading1", heading) }}
<w:p>
  <w:pPr><w:pStyle w:val="Picture"/></w:pPr>
  <w:r>
    <w:drawing>
      <wp:inline distT="0" distB="0" distL="0" distR="0">
        <wp:extent cx="{{ plot_frame.width.to_emu() }}" cy="{{ plot_frame.height.to_emu() }}"/>
        <wp:docPr id="{{ self.allocate_drawing_id() }}" name="{{ heading }}" descr="{{ heading }}"/>
        <a:graphic>
          <a:graphicData uri="http://schemas.microsoft.com/office/word/2010/wordprocessingGroup">
            <wpg:wgp>
              <wpg:cNvGrpSpPr/>
              <wpg:grpSpPr>{{ drawing::write_group_transform(plot_frame) }}</wpg:grpSpPr>
              {%- for shape in shapes %}
              {% include "docx/shape.xml" %}
              {%- endfor %}
            </wpg:wgp>
          </a:graphicData>
        </a:graphic>
      </wp:inline>
    </w:drawing>
  </w:r>
</w:p>
{%- if let Some(note) = report.format_unlocated_note() %}
{{ word::write_paragraphs("Caption", note) }}
{%- endif %}
{%- endif %}
