appId: com.example.knowledgebasebuilder
name: A version is signed offline and survives a restart
onFlowStart:
  - setAirplaneMode: enabled
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/embed-sample.yaml
- tapOn: Export
- tapOn: Sign and export
# The system share sheet shows the file name.
- extendedWaitUntil:
    visible: '.*Sample-v1.*'
    timeout: 30000
- stopApp
- launchApp
- tapOn: 'Sample.*'
- tapOn: History
- extendedWaitUntil:
    visible: '.*Verified.*'
    timeout: 15000
