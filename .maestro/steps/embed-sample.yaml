# From a fresh install to Corpus Detail, with the sample extracted and embedded.
appId: com.example.knowledgebasebuilder
---
- launchApp:
    clearState: true
    clearKeychain: true
- assertVisible: No corpora yet
- tapOn: Try a sample
- extendedWaitUntil:
    visible: Extraction
    timeout: 30000
- tapOn: Save
- extendedWaitUntil:
    visible: Citation
    timeout: 30000
- runFlow: go-back.yaml
- tapOn: 'Embed \d+ chunks'
- extendedWaitUntil:
    visible: Everything is embedded
    timeout: 60000
- runFlow: go-back.yaml
