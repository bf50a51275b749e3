class FakeTranslator:
    pass
