// Import this before sherpa-onnx-node, which loads ONNX Runtime.
process.env.ORT_DISABLE_TELEMETRY = '1';
