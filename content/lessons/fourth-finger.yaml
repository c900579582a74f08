title: Fourth finger and the octave
durationMin: 7
steps:
  - title: Find G
    text: >-
      G is a half step above F sharp, so your little finger lands next in line. It never works
      alone: keep the other three down to share the load. This G is written in the top space of the
      staff.
    teaches: [note:G3, finger:4]
    example:
      abc: 'D, E, F, G, |'
      key: D
      show: [staff, fingerboard]
      focus: 4
  - title: The same note, higher
    text: >-
      Note names run from A to G and then begin again. From one G to the next is an octave, and the
      two sound like one note in a low and a high voice. Play the open G, then match it with your
      fourth finger.
    example:
      abc: 'G,,2 G,2 |'
      key: D
      show: [staff, fingerboard]
      focus: 2
  - title: Help the little finger
    text: >-
      If G is hard to reach, your hand has probably tilted back toward the pegs. Square it to the
      string and bring your elbow a little forward. Then walk down, lifting only the fingers you
      must.
    example:
      abc: 'G, F, E, D, |'
      key: D
    selfCheck:
      - My little finger is curved, and all four fingers are down for G.
      - My first finger is still on E when I get back to it.
exercise:
  score: reflections
  text: >-
    Twice in this tune the open G comes right beside the fingered one. Keep your fingers arched over
    the D string so that the G string can ring, and compare the two.
