<resources>
    <color name="brand">#5B21B6</color>
    <color name="accent">#5B21B6</color>
</resources>
