<resources>
    <color name="page">#F6F3EE</color>
    <color name="primary">#0E5A5A</color>
    <color name="icon">#0E5A5A</color>
</resources>
