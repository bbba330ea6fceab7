<resources>
    <color name="brand">#12105C</color>
    <color name="accent">#C7FF70</color>
</resources>
