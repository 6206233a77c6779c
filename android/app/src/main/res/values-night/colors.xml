<resources>
    <color name="page">#111817</color>
    <color name="primary">#82D3C8</color>
</resources>
