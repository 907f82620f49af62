<?xml version="1.0" encoding="utf-8"?>
<!-- "user" trusts the authorities installed on the phone, such as a company's own. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
