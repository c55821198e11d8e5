appId: app.lapwright
name: Share a workout as a card
---
- runFlow: steps/launch.yaml
- tapOn: 'Running, .*Apple Watch'
- tapOn: Share card
- assertVisible: 'Hide start and end.*'
- tapOn: Dark
- tapOn: Share
- assertVisible: '.*\.png'
