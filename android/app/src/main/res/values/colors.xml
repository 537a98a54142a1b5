<resources>
    <color name="brand">#0A4A94</color>
    <color name="bootsplash_background">@color/brand</color>
</resources>
