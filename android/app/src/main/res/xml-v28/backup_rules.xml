<?xml version="1.0" encoding="utf-8"?>
<!-- API 28 to 30. -->
<full-backup-content>
  <include domain="database" path="sukun.db" requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="sukun.db-wal" requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="sukun.db-journal" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
