appId: app.lapwright
name: Replace one of the app's own workouts
---
- runFlow: steps/launch.yaml
- tapOn: 'Running, .*Lapwright'
- tapOn: Edit
- tapOn: 'Start time, .*'
- tapOn: New time
- eraseText
- inputText: '09:15'
- tapOn: Set time
- tapOn: Save
- assertVisible: Save changes
- tapOn: Replace original
- tapOn: Confirm
- assertVisible: Workout saved
- tapOn: Back
- assertVisible: 'Running, .*9:15.*Lapwright'
- assertNotVisible: 'Running, .*12:18.*Lapwright'
