/** Common English words that say nothing about a topic, as the tokenizer yields them. */
export const STOP_WORDS = new Set(
  `a about above after again ago all almost also always am an and another any anyone anything are aren around as at away
  back be because been before being below between both but by came can cannot come comes could couldn d did didn do does
  doesn doing don done down during each either else enough etc even ever every everything few for from further get gets
  getting go goes going gone got had hadn has hasn have haven having he her here hers herself him himself his how i if in
  into is isn it its itself just keep know last least less let like ll lot m made make makes many may maybe me might mine
  more most much must my myself need needs never next no nor not nothing now of off often ok on once one only onto or other
  our ours out over own per please put quite rather re really s said same say says see shall she should shouldn since so
  some someone something soon still such t take tell than that the their theirs them then there these they thing things
  think this those though through till to too try uh um under until up upon us ve very via want wanted wants was wasn way
  we well went were weren what when where whether which while who whom whose why will with within without won would wouldn
  yes yet you your yours`.split(/\s+/),
);
