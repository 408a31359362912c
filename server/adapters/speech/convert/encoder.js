import {MEL_BANDS, SUBSAMPLING} from '../model/format.js';
import {createAttention} from './attention.js';

const BATCH_NORM_EPSILON = 1e-5;

function subsample(net, features, {subsampling_conv_channels: channels}) {
  const {op, weight, reshape} = net;
  const name = 'encoder.subsampling';
  const halving = {strides: [2, 2], pads: [1, 1, 1, 1]};
  const convolve = (image, layer, attributes) =>
    op(
      'Conv',
      [
        image,
        weight(`${name}.layers.${layer}.weight`),
        weight(`${name}.layers.${layer}.bias`),
      ],
      attributes,
    );

  let image = reshape(features, 1, 1, -1, MEL_BANDS);
  image = op('Relu', [convolve(image, 0, halving)]);
  for (const layer of [2, 5]) {
    image = convolve(image, layer, {...halving, group: channels});
    image = op('Relu', [convolve(image, layer + 1)]);
  }
  const width = (channels * MEL_BANDS) / SUBSAMPLING;
  const frames = reshape(net.transpose(image, 0, 2, 1, 3), -1, width);
  return net.linear(frames, `${name}.linear`);
}

function halfFeedForward({project, swish}, frames, name) {
  const wide = swish(project(frames, `${name}.linear1.weight`));
  return project(wide, `${name}.linear2.weight`, 0.5);
}

/** The depthwise kernels and biases, with the batch norm after them folded in. */
function normalisedKernels({read, constant}, name) {
  const {data, shape} = read(`${name}.depthwise_conv.weight`);
  const [width, , taps] = shape;
  const [weights, biases, means, variances] = [
    'weight',
    'bias',
    'running_mean',
    'running_var',
  ].map(part => read(`${name}.norm.${part}`).data);
  const gains = weights.map(
    (weight, at) => weight / Math.sqrt(variances[at] + BATCH_NORM_EPSILON),
  );
  const kernels = data.map((tap, at) => tap * gains[Math.floor(at / taps)]);
  return [
    constant(kernels, [width, 1, 1, taps]),
    constant(biases.map((bias, at) => bias - means[at] * gains[at])),
  ];
}

function convolution(net, frames, name, config) {
  const {project, reshape, transpose} = net;
  const {hidden_size: width, conv_kernel_size: taps} = config;
  const reach = (taps - 1) / 2;
  const doubled = project(frames, `${name}.pointwise_conv1.weight`);
  const gated = net.gate(...net.split(doubled, 2));
  // The runtime's fast depthwise kernel takes only images, so this is one a pixel high.
  const image = transpose(reshape(gated, 1, 1, -1, width), 0, 3, 1, 2);
  const convolved = net.op('Conv', [image, ...normalisedKernels(net, name)], {
    group: width,
    pads: [0, reach, 0, reach],
  });
  const mixed = reshape(transpose(convolved, 0, 2, 3, 1), -1, width);
  return project(net.swish(mixed), `${name}.pointwise_conv2.weight`);
}

/** FastConformer: mel features in, one vector out for every 80 ms. */
export function buildEncoder(net, {encoder_config: config}) {
  let frames = subsample(net, net.input('features'), config);
  const attend = createAttention(net, frames, config);
  const feed = (input, name) => halfFeedForward(net, input, name);
  const convolve = (input, name) => convolution(net, input, name, config);
  const blocks = [
    [feed, 'feed_forward1', 'norm_feed_forward1'],
    [attend, 'self_attn', 'norm_self_att'],
    [convolve, 'conv', 'norm_conv'],
    [feed, 'feed_forward2', 'norm_feed_forward2'],
  ];

  for (let index = 0; index < config.num_hidden_layers; index++) {
    const layer = `encoder.layers.${index}`;
    for (const [apply, name, norm] of blocks) {
      const input = net.normalise(frames, `${layer}.${norm}`);
      frames = net.add(frames, apply(input, `${layer}.${name}`));
    }
    frames = net.normalise(frames, `${layer}.norm_out`);
  }
  return {frames: net.linear(frames, 'encoder_projector')};
}
