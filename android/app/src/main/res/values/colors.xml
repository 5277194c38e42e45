<resources>
    <color name="brand">#152D5E</color>
    <color name="primary">#152D5E</color>
</resources>
