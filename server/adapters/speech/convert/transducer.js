function lstmStep(net, input, [hidden, cell], layer) {
  const {op, add, gate} = net;
  const term = (vector, part) =>
    add(
      net.project(vector, `decoder.lstm.weight_${part}_l${layer}`),
      net.weight(`decoder.lstm.bias_${part}_l${layer}`),
    );
  const [admit, keep, candidate, show] = net.split(
    add(term(input, 'ih'), term(hidden, 'hh')),
    4,
  );
  const nextCell = add(gate(cell, keep), gate(op('Tanh', [candidate]), admit));
  return [gate(op('Tanh', [nextCell]), show), nextCell];
}

/** From the last token and the memory of those before it, what to expect next. */
export function buildPredictor(net, {num_decoder_layers: layers}) {
  const memory = net.split(net.input('memory'), 2 * layers, 0);
  const nextMemory = [];
  let vector = net.op('Gather', [
    net.weight('decoder.embedding.weight'),
    net.input('token', Int32Array),
  ]);
  for (let layer = 0; layer < layers; layer++) {
    nextMemory.push(...lstmStep(net, vector, memory.slice(2 * layer), layer));
    vector = nextMemory.at(-2);
  }
  return {
    prediction: net.linear(vector, 'decoder.decoder_projector'),
    nextMemory: net.op('Concat', nextMemory, {axis: 0}),
  };
}

/** Scores every token, then every duration, for one frame and one prediction. */
export function buildJoiner(net) {
  const sum = net.add(net.input('frame'), net.input('prediction'));
  return {scores: net.linear(net.op('Relu', [sum]), 'joint.head')};
}
