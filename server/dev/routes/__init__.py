"""Routes of the dev entry only. Each module defines a plain Flask `blueprint`, served under `/dev`."""
