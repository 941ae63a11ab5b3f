<resources>
    <!-- The day palette of src/shared/theme/colors.ts. -->
    <color name="accent">#00F7FF</color>
    <color name="background">#0A0C1C</color>
    <color name="surface">#131B36</color>
</resources>
