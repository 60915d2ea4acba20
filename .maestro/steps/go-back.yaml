# Maestro's `back` command works only on Android.
appId: com.example.knowledgebasebuilder
---
- runFlow:
    when:
      platform: Android
    commands:
      - back
- runFlow:
    when:
      platform: iOS
    commands:
      - swipe:
          start: 1%, 50%
          end: 90%, 50%
