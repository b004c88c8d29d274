<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors src/theme/colors.ts. -->
<resources>
    <color name="background">#191715</color>
    <color name="card">#26231F</color>
    <color name="text">#F5F1ED</color>
    <color name="text_muted">#B0A9A1</color>
    <color name="primary">#FF8F7A</color>
    <color name="danger">#FF8A8A</color>
    <color name="mood_1">#E86477</color>
    <color name="mood_2">#EF9455</color>
    <color name="mood_3">#F2B94A</color>
    <color name="mood_4">#74A7E5</color>
    <color name="mood_5">#4FBF8A</color>
</resources>
