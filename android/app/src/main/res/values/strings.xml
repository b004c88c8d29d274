<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Evenlark</string>

    <!-- The widgets take every other string from the snapshot. -->
    <string name="widget_open_app">Open Evenlark to get started</string>
    <string name="widget_check_in_failed">Couldn’t save your check-in. Free up some space and try again.</string>
    <string name="widget_today_name">Today</string>
    <string name="widget_today_description">The next steps of today’s plan</string>
    <string name="widget_focus_name">Daily Focus</string>
    <string name="widget_focus_description">The one thing to do next</string>
    <string name="widget_mood_name">Mood Check-ins</string>
    <string name="widget_mood_description">Log a mood from your home screen</string>
</resources>
