<resources>
    <color name="primary">#93C5FD</color>
</resources>
