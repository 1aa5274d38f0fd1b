<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<p:presentation {% include "pptx/namespaces.xml" %}>
  {#- The schema requires a master id of at least 2^31, and slide ids of at least 256. #}
  <p:sldMasterIdLst><p:sldMasterId id="2147483648" r:id="master"/></p:sldMasterIdLst>
  <p:sldIdLst>
    {%- for slide_number in 1..=slide_count %}
    <p:sldId id="{{ 255 + slide_number }}" r:id="slide{{ slide_number }}"/>
    {%- endfor %}
  </p:sldIdLst>
  <p:sldSz cx="{{ SLIDE_FRAME.width.to_emu() }}" cy="{{ SLIDE_FRAME.height.to_emu() }}"/>
  <p:notesSz cx="6858000" cy="9144000"/>
</p:presentation>
