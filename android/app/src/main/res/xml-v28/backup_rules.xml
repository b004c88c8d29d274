<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the same rules as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="evenlark.db" requireFlags="clientSideEncryption" />
    <include domain="database" path="evenlark.db-wal" requireFlags="clientSideEncryption" />
    <include domain="database" path="AsyncStorage" requireFlags="clientSideEncryption" />
    <include domain="database" path="AsyncStorage-wal" requireFlags="clientSideEncryption" />
    <include domain="database" path="evenlark.db" requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="evenlark.db-wal" requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="AsyncStorage" requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="AsyncStorage-wal" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
