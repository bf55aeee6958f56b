<resources>
    <color name="accent">#B9A2FC</color>
</resources>
