appId: com.example.knowledgebasebuilder
name: Every adapter works on this phone
---
- launchApp
- tapOn: Settings
- scrollUntilVisible:
    element: Check this phone
- tapOn: Check this phone
- tapOn: Run checks
- extendedWaitUntil:
    visible: Everything works
    timeout: 60000
