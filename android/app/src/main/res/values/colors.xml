<resources>
    <color name="brand">#FF6F02</color>
    <color name="page">#000000</color>
</resources>
