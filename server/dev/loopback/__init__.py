"""The production entry on loopback, with a stand-in for the operator's gateways, for tests and benchmarks."""
