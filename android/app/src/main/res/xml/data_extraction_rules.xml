<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
    <exclude domain="device_root" path="." />
    <exclude domain="device_file" path="." />
    <exclude domain="device_database" path="." />
    <exclude domain="device_sharedpref" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="sukun.db" />
    <include domain="database" path="sukun.db-wal" />
    <include domain="database" path="sukun.db-journal" />
  </device-transfer>
</data-extraction-rules>
