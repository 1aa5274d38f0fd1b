<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
  {%- for relationship in relationships %}
  <Relationship Id="{{ relationship.id }}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/{{ relationship.kind }}" Target="{{ relationship.target }}"
    {%- if relationship.kind == "hyperlink" %} TargetMode="External"{% endif %}/>
  {%- endfor %}
</Relationships>
