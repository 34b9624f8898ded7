<resources>
    <color name="night">#0B1016</color>
</resources>
