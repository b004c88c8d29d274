<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors src/theme/colors.ts. -->
<resources>
    <color name="background">#FCFAF7</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#2D2A26</color>
    <color name="text_muted">#6B655E</color>
    <color name="primary">#BC4630</color>
    <color name="danger">#C21839</color>
    <color name="mood_1">#C8465A</color>
    <color name="mood_2">#DE7B3C</color>
    <color name="mood_3">#E0A32E</color>
    <color name="mood_4">#4C7FC0</color>
    <color name="mood_5">#2F9E6B</color>
</resources>
