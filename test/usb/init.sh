#!/bin/busybox sh
# PID 1 of the guest. dummy_hcd connects the guest's USB gadget to its own USB host.
/bin/busybox --install -s /bin
export PATH=/bin
mkdir -p /dev /proc /sys /tmp /var/lib/bridge
mount -t devtmpfs none /dev
mount -t proc none /proc
mount -t sysfs none /sys
for module in /modules/*.ko; do insmod "$module"; done
mount -t configfs none /sys/kernel/config
ifconfig eth0 10.0.2.15 up

# Equivalent to ExecStart, ExecStopPost and Restart of the systemd unit in docs/bridge.md.
while true; do
  BRIDGE_NAME='Bridge RTW 1' BRIDGE_HOST=10.0.2.15 node /opt/bridge/launcher.cjs
  test -c /dev/hidg0 && timeout 1 head -c 8 /dev/zero >/dev/hidg0
done >/tmp/bridge.log 2>&1 &

find_event_device() {
  name_file=$(grep -l "$1" /sys/class/input/event*/device/name) && echo "/dev/input/$(echo "$name_file" | cut -d/ -f5)"
}

# Starts a new recording of the key events that the USB host receives.
record_key_events() {
  kill "$recorder_pid" 2>/dev/null
  until device=$(find_event_device 'Bridge Keyboard') && test -c "$device"; do sleep 0.1; done
  exec 3<"$device" 4>/tmp/key-events
  cat <&3 >&4 2>/dev/null &
  recorder_pid=$!
  # evdev drops events when its reader falls behind.
  renice -n -20 -p "$recorder_pid"
}

# Runs the commands that guest.ts writes to the serial console.
stty -echo
echo '<<END>>'
while read -r command; do
  eval "$command"
  echo '<<END>>'
done
