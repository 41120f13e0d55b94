<resources>
    <color name="accent">#E65C00</color>
    <color name="primary">#BF4C00</color>
    <color name="surface">#FFFFFF</color>
</resources>
