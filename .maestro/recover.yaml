appId: app.lapwright
name: Recover a workout from a GPX file
---
- runFlow: steps/launch.yaml
- tapOn: New workout
- tapOn: Import GPX
- tapOn: morning-run.gpx
- assertVisible: Use from this file
- assertVisible: 'Distance, (10[.,]24 km|6[.,]36 mi)'
- tapOn: Add to workout
- assertVisible: Remove route
- tapOn: Save
- assertVisible: Workout saved
- assertVisible: Route map
- tapOn: Back
- scrollUntilVisible:
    element: 'Running, .*(10[.,]24 km|6[.,]36 mi), .*Lapwright'
