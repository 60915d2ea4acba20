appId: com.example.knowledgebasebuilder
name: An embedded source can be searched
---
- runFlow: steps/embed-sample.yaml
- tapOn: Search Test
- tapOn: Search this corpus
- inputText: which sections are noise
- extendedWaitUntil:
    visible: 'Top \d+ of \d+ chunks'
    timeout: 15000
