<w:p>
  <w:pPr><w:pStyle w:val="Heading1"/><w:pageBreakBefore/></w:pPr>
  <w:r><w:t>{{ report.labels.get_text("verification") }}</w:t></w:r>
</w:p>
{%- let link_widths = [page.content_width - qr_code.frame.width, qr_code.frame.width] %}
<w:tbl>
  {{ word::write_table_properties("Layout", link_widths) }}
  <w:tr>
    <w:tc>
      {{ word::write_cell_properties(link_widths[0]) }}
      {{ word::write_paragraphs("Note", report.labels.get_text("verification-note")) }}
      <w:p>
        <w:hyperlink r:id="link">{{ word::write_runs(self::split_runs(report.verification_link.url).runs, "Hyperlink") }}</w:hyperlink>
      </w:p>
    </w:tc>
    <w:tc>
      {{ word::write_cell_properties(link_widths[1]) }}
      {{ word::write_picture("Picture", qr_code, self.allocate_drawing_id()) }}
    </w:tc>
  </w:tr>
</w:tbl>
{%- if report.count_photos() > 0 %}
{{ word::write_paragraphs("Heading1", report.labels.get_text("photo-hashes")) }}
{{ word::write_paragraphs("Note", report.labels.get_text("photo-hashes-note"), true) }}
{%- for hash in report.list_photo_hashes() %}
<w:p><w:pPr><w:pStyle w:val="Hash"/></w:pPr><w:r><w:t xml:space="preserve">{{ hash.label }} </w:t><w:tab/><w:t>{{ hash.sha256 }}</w:t></w:r></w:p>
{%- endfor %}
{%- else %}
{{ word::write_paragraphs("Spacer", "") }}
{%- endif %}
