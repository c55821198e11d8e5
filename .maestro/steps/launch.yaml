# Starts the dev entry's first launch, and ends on the list of the sample year.
appId: app.lapwright
---
- launchApp
- tapOn: Grant access
- tapOn: Allow
- assertVisible: Workouts
