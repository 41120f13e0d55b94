<!--
  From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
  Keystore keys do not transfer, so the copied session could not be decrypted.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
