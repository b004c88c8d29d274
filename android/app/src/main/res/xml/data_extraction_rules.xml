<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Only the records and the settings move: keystore ciphertext cannot be
  decrypted on another device, and Notifee's database would list alarms that do not exist there.
-->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="evenlark.db" />
        <include domain="database" path="evenlark.db-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="evenlark.db" />
        <include domain="database" path="evenlark.db-wal" />
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </device-transfer>
</data-extraction-rules>
