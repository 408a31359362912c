#!/bin/sh
# Runs a command in a Linux network namespace that has only loopback.
exec unshare --net sh -c 'ip link set lo up && exec "$@"' sh "$@"
