<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. A device-to-device transfer has no rules here, so it carries all the data. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
</data-extraction-rules>
