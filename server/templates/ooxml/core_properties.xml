<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<cp:coreProperties
    xmlns:cp="http://schemas.openxmlformats.org/package/2006/metadata/core-properties"
    xmlns:dc="http://purl.org/dc/elements/1.1/"
    xmlns:dcterms="http://purl.org/dc/terms/"
    xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
  <dc:title>{{ report.format_title() }}</dc:title>
  <dc:creator>{{ report.cover.prepared_by }}</dc:creator>
  <dc:language>{{ report.labels.get_language_tag() }}</dc:language>
  <dcterms:created xsi:type="dcterms:W3CDTF">{{ report.cover.issued_at.format("%FT%TZ") }}</dcterms:created>
</cp:coreProperties>
